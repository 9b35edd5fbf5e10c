<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M40,29H68A4,4 0,0 1,72 33V79L67.5,76L63,79L58.5,76L54,79L49.5,76L45,79L40.5,76L36,79V33A4,4 0,0 1,40 29Z M54,35L63.5,40.3L54,45.6L44.5,40.3Z M44,41.3L53.4,46.6V57.4L44,52.1Z M64,41.3L54.6,46.6V57.4L64,52.1Z M42,62.3H66V64.7H42Z M42,68.3H66V70.7H42Z" />
</vector>
