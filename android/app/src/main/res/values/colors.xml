<!-- The values of src/theme/colors.js. -->
<resources>
    <color name="surface">#FFFFFF</color>
    <color name="accent">#4F46E5</color>
    <color name="logo_background">#4F46E5</color>
    <color name="logo_bell">#FFFFFF</color>
    <color name="logo_sun">#FBBF24</color>
</resources>
