<resources>
    <color name="text_selection">#69707F</color>
</resources>
