<!-- The system draws a splash icon at 288dp, and the logo is 96dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="33.33%" />
