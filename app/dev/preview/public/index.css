:root {
  color-scheme: light dark;
}
body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 0;
  padding: 20px;
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
  color: light-dark(#12211c, #eef2ee);
  background: light-dark(#e6e3da, #1b2220);
}
iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 10px solid #0a0d0c;
  border-radius: 56px;
}
#panel {
  flex: 0 1 740px;
}
#panel > div {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 8px;
}
section {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 14px;
  background: light-dark(#fff, #27302d);
}
h2 {
  margin: 0 0 6px;
  font:
    15px Figtree-SemiBold,
    sans-serif;
}
p {
  margin: 4px 0;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  padding: 2px 0;
}
select,
button {
  font: inherit;
}
select {
  width: 190px;
}
button {
  margin: 6px 6px 0 0;
  padding: 4px 12px;
  border: 0;
  border-radius: 14px;
  color: inherit;
  background: light-dark(#ddefe3, #173a2e);
  cursor: pointer;
}
ul {
  max-height: 280px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid light-dark(#e4e1d7, #3a4541);
}
summary {
  cursor: pointer;
}
pre {
  margin: 4px 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
small {
  display: block;
  color: light-dark(#55635d, #a3b1aa);
}
[role='alert'] {
  color: light-dark(#a32a22, #ffb0a8);
}
