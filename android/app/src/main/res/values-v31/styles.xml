<resources>

    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_emblem</item>
    </style>

</resources>
