.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #cfd7e5;
  font:
    13px system-ui,
    sans-serif;
}
.preview * {
  scrollbar-width: none;
}
.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  flex-direction: column;
  overflow: clip;
  background: #0d244f;
}
/* react-native-web ignores `thumbColor` while a switch is on. */
.phone div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
/* A covered screen keeps its layout, as on a phone. Otherwise FlashList measures every row as 0 high. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
.phone input {
  text-overflow: ellipsis;
}
.phone-status {
  margin: auto;
  color: #fff;
}
.panel {
  position: fixed;
  top: 16px;
  display: none;
  width: 230px;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 8px 32px #0f182840;
  color: #0f1828;
}
.panel[data-open='true'] {
  display: flex;
}
.panel h2,
.panel p {
  margin: 4px 0 0;
  color: #576172;
  font-size: 12px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  text-transform: capitalize;
}
.panel button,
.panel select,
.handoff button {
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: #e2eaf7;
  color: #122f67;
  cursor: pointer;
  font: inherit;
}
.panel select {
  width: 130px;
}
.panel-tab {
  position: fixed;
  top: 0;
  width: 48px;
  height: 8px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #8a94a6;
  cursor: pointer;
}
.notification {
  position: absolute;
  inset: 12px 12px auto;
  padding: 12px 16px;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 8px 24px #0f182866;
  line-height: 1.5;
  pointer-events: none;
}
.handoff {
  position: fixed;
  display: flex;
  width: min(794px, 100%);
  height: 100%;
  flex-direction: column;
  background: #fff;
  box-shadow: 0 0 0 100vmax #0f182899;
}
.handoff header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border-bottom: 1px solid #e3e7ee;
}
.handoff strong,
.handoff iframe,
.handoff .file-text {
  flex: 1;
  overflow: auto;
  border: 0;
}
.handoff pre {
  margin: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (min-width: 720px) {
  .phone {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 16px 48px #0f182840;
  }
  .panel {
    position: static;
    display: flex;
  }
  .panel-tab {
    display: none;
  }
}
