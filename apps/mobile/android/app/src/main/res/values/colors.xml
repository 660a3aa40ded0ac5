<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="colorPrimary">#2563EB</color>
</resources>
