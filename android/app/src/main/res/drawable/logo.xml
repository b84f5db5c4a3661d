<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path android:fillColor="@color/logo_background" android:pathData="@string/logo_background_path" />
    <path android:fillColor="@color/logo_sun" android:pathData="@string/logo_sun_path" />
    <path android:fillColor="@color/logo_bell" android:pathData="@string/logo_bell_path" />
</vector>
