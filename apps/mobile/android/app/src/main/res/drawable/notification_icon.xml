<!-- Android draws a status-bar icon from its outline alone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M2.5,11.5 L6.2,9 L10.6,18 L16,10 L17.9,11.3 L21.5,5.5" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round"/>
</vector>
