<resources>
    <!-- ReactActivity needs an AppCompat parent. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/face</item>
        <item name="android:windowSplashScreenBackground">@color/face</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>

        <!-- The system's swipe would close the app from any screen. JavaScript turns the swipe into Back. -->
        <item name="android:windowSwipeToDismiss">false</item>

        <!-- Fields draw their own border, and AppCompat's underline can crash React Native's TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>
