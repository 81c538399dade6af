@font-face {
  font-family: PublicSans-Regular;
  src: url('../assets/fonts/PublicSans-Regular.ttf');
}

@font-face {
  font-family: PublicSans-SemiBold;
  src: url('../assets/fonts/PublicSans-SemiBold.ttf');
}

@font-face {
  font-family: PublicSans-ExtraBold;
  src: url('../assets/fonts/PublicSans-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

/* The theme's page and accent colours, which are needed before any script has run. */
:root {
  --page: #f6f4ef;
  --accent: #1447c8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1114;
    --accent: #8fb0ff;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* The inner ring of page colour keeps the focus visible on the sign band and on blue buttons. */
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--page);
}

/* A Field draws its own ring around the whole box. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}
