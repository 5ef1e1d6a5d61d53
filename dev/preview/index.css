body {
  margin: 0;
  background: #d0d7e0;
  color: #1a1a1a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 24px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0003;
}

aside {
  width: 320px;
}

section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
}

h2 {
  margin: 0 0 8px;
  font-size: 14px;
}

p,
ul {
  margin: 4px 0;
}

label {
  display: flex;
  justify-content: space-between;
  padding: 4px 0;
}

button {
  width: 100%;
  margin: 3px 0;
  padding: 8px;
  text-align: left;
}

/* At phone width the app fills the window and the controls follow below it. */
@media (max-width: 500px) {
  main {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
}
