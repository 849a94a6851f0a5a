<resources>
    <!-- From Android 12 the system draws the launcher icon on the window's colour itself. -->
    <style name="LaunchTheme" parent="AppTheme" />
</resources>
