<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M40,29H68A4,4 0,0 1,72 33V79L67.5,76L63,79L58.5,76L54,79L49.5,76L45,79L40.5,76L36,79V33A4,4 0,0 1,40 29Z" />
    <path android:fillColor="#A5B4FC" android:pathData="M54,35L63.5,40.3L54,45.6L44.5,40.3Z" />
    <path android:fillColor="#6366F1" android:pathData="M44,41.3L53.4,46.6V57.4L44,52.1Z" />
    <path android:fillColor="#3730A3" android:pathData="M64,41.3L54.6,46.6V57.4L64,52.1Z" />
    <path android:strokeColor="#A5B4FC" android:strokeWidth="2.4" android:strokeLineCap="round" android:pathData="M43,63.5H56M61,63.5H65" />
    <path android:strokeColor="#3730A3" android:strokeWidth="2.4" android:strokeLineCap="round" android:pathData="M43,69.5H51M58,69.5H65" />
</vector>
