/* What the phone's system would draw over the app. */

.system-sheet,
.system-banner {
  box-sizing: border-box;
  border: 0;
  color-scheme: light dark;
  color: light-dark(#1c1c1e, #f2f2f7);
  font:
    15px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-sheet {
  width: 100%;
  max-width: 430px;
  margin: auto auto 0;
  padding: 20px 16px 28px;
  border-radius: 16px 16px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h2 {
    margin: 0 0 12px;
    font-size: 17px;
  }

  a,
  button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 8px;
    padding: 14px 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#fff, #2c2c2e);
    color: light-dark(#0a5dc2, #6cb2ff);
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }

  button {
    margin-top: 16px;
    font-weight: 600;
  }
}

.system-banner {
  position: fixed;
  inset: 8px 0 auto;
  z-index: 10000;
  display: grid;
  width: min(100% - 16px, 374px);
  margin: 0 auto;
  padding: 12px 16px 12px 62px;
  border-radius: 20px;
  background: url('../../../assets/icon.png?inline') 12px center / 38px
    no-repeat light-dark(#f2f2f7, #2c2c2e);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  text-align: start;
  cursor: pointer;
}

.system-camera {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #57504a;
  object-fit: contain;

  &.lit {
    filter: brightness(1.15);
  }
}

.system-pdf {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  scrollbar-width: none;

  canvas {
    display: block;
    width: 100%;
  }

  canvas + canvas {
    margin-top: 10px;
  }
}
