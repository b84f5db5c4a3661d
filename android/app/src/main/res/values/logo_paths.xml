<!-- The shapes of src/components/common/Logo.js, in a 64 by 64 viewport. -->
<resources>
    <string name="logo_background_path" translatable="false">M16,0 h32 a16,16 0 0 1 16,16 v32 a16,16 0 0 1 -16,16 h-32 a16,16 0 0 1 -16,-16 v-32 a16,16 0 0 1 16,-16 z</string>
    <string name="logo_sun_path" translatable="false">M26,15 a6,6 0 0 1 12,0 a6,6 0 0 1 -12,0 z</string>
    <string name="logo_bell_path" translatable="false">M32,18 c-8.3,0 -14,6 -14,14 v6.5 c0,1.5 -0.6,2.9 -1.7,3.9 l-1.8,1.7 c-1.2,1.2 -0.4,3.4 1.4,3.4 h32.2 c1.8,0 2.6,-2.2 1.4,-3.4 l-1.8,-1.7 c-1.1,-1 -1.7,-2.4 -1.7,-3.9 V32 c0,-8 -5.7,-14 -14,-14 z M26.5,50 h11 a5.5,5.2 0 0 1 -11,0 z</string>
</resources>
