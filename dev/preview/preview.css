/* Draws react-native-web's switch as a phone draws it. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 15px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  left: 2px !important;
  width: 26px !important;
  height: 26px !important;
  margin: 2px 0 !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a box with hidden overflow to reveal a focused field, which lifts an opening sheet. A phone does not. */
div[style*='overflow: hidden'] {
  overflow: clip !important;
}
