<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The date picker, and the handles of selected text. -->
        <item name="colorAccent">@color/ayar_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The app has a dark look of its own, which some phones would paint over. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <!-- The same picture twice: Android 12 shows its own launch screen, and then the window shows until React draws. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ayar_velvet</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
