@font-face {
  font-family: 'RoundedMplus1c-Medium';
  src: url('../assets/fonts/RoundedMplus1c-Medium.ttf');
}

@font-face {
  font-family: 'RoundedMplus1c-ExtraBold';
  src: url('../assets/fonts/RoundedMplus1c-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  background: #1e1b4b;
  user-select: none;
}

#root {
  display: flex;
}

/* A sideways drag must not become the browser's Back gesture. */
* {
  overscroll-behavior-x: none;
}
