<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="@color/logo_sun" android:pathData="@string/logo_sun_path" />
        <path android:fillColor="@color/logo_bell" android:pathData="@string/logo_bell_path" />
    </group>
</vector>
