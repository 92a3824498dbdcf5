@font-face {
  font-family: Vazirmatn-Regular;
  src: url(../../assets/fonts/Vazirmatn-Regular.ttf);
}
@font-face {
  font-family: Vazirmatn-Medium;
  src: url(../../assets/fonts/Vazirmatn-Medium.ttf);
}
@font-face {
  font-family: Vazirmatn-SemiBold;
  src: url(../../assets/fonts/Vazirmatn-SemiBold.ttf);
}
@font-face {
  font-family: Vazirmatn-Bold;
  src: url(../../assets/fonts/Vazirmatn-Bold.ttf);
}

html,
body,
main {
  height: 100%;
  overflow: hidden;
}
main {
  display: flex;
}

/* The rest makes the browser behave as the phone does. */

* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}
[dir='auto'] {
  direction: inherit;
  unicode-bidi: isolate;
}
textarea[dir='auto'] {
  unicode-bidi: plaintext;
}
:root .text-left {
  text-align: start;
}
:root .text-right {
  text-align: end;
}

/* FlashList draws every row of a list that has no height. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
