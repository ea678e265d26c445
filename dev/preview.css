@font-face {
  font-family: FiraSans-Regular;
  src: url('../assets/fonts/FiraSans-Regular.ttf');
}

@font-face {
  font-family: FiraSans-Medium;
  src: url('../assets/fonts/FiraSans-Medium.ttf');
}

@font-face {
  font-family: FiraSans-SemiBold;
  src: url('../assets/fonts/FiraSans-SemiBold.ttf');
}

@font-face {
  font-family: FiraSans-Bold;
  src: url('../assets/fonts/FiraSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* On a desktop the document is a phone. The transform keeps fixed-position modals inside it. */
@media (min-width: 600px) and (pointer: fine) {
  html {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: max(16px, 50vh - 422px) auto 0;
    overflow: hidden;
    background: #c9d0d6;
  }

  body {
    transform: translateZ(0);
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
  }
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A phone tints selected text with the app's accent color. */
::selection {
  background: rgb(14 133 119 / 30%);
}

/* A phone detaches the inactive tabs. Here they would still be painted, and take keyboard focus. */
div[aria-hidden='true']:has([role='heading']) {
  visibility: hidden;
}
