<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#147b7b</color>
  <color name="colorPrimary">#147b7b</color>
</resources>