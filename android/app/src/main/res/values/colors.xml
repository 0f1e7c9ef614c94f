<resources>
    <!-- COLORS.night in src/config/tokens.ts. -->
    <color name="launch_background">#1E1B4B</color>
</resources>
