@import './fonts.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  margin: 0;
  background: #d9d5cc;
  color: #17231f;
  font:
    14px Figtree-Medium,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 18%);
}

aside {
  display: grid;
  gap: 12px;
  width: 220px;
  padding: 20px;
  border-radius: 20px;
  background: #faf7f0;
}

h1 {
  margin: 0;
  font:
    20px Fraunces-Bold,
    serif;
}

label {
  display: grid;
  gap: 4px;
}

select,
input {
  box-sizing: border-box;
  width: 100%;
  padding: 8px;
  border: 1px solid #e4ddce;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
