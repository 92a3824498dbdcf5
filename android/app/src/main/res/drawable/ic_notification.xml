<!-- Made from assets/mark.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="40" android:viewportHeight="40">
    <group android:translateX="-34" android:translateY="-34">
        <path
            android:pathData="M54 40V67M42 45.2C47 45.8 50.5 44.6 54 43.2C57.5 44.6 61 45.8 66 45.2"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36.7 57L42 45.4L47.3 57M60.7 57L66 45.4L71.3 57"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="1.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36.2 57H47.8A6.1 6.1 0 0 1 36.2 57ZM60.2 57H71.8A6.1 6.1 0 0 1 60.2 57Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="1.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M52.3 38.6A1.7 1.7 0 1 0 55.7 38.6A1.7 1.7 0 1 0 52.3 38.6ZM47 70V69.2C50.6 68.8 53 67.6 54 64.6C55 67.6 57.4 68.8 61 69.2V70Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="1.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
