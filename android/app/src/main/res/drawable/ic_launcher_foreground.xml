<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M38,42 L50,54 L38,66" android:strokeColor="@color/accent" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="6" />
    <path android:pathData="M57,66 L71,66" android:strokeColor="@color/text" android:strokeLineCap="round" android:strokeWidth="6" />
</vector>
