/* React Native's default styles, for the elements of `toDomProps`. `:where` lets any class override them. */

:where(.view) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.text) {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
