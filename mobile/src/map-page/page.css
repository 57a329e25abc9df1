@import 'leaflet/dist/leaflet.css';
@import './tiles.css';
@import './labels.css';

@font-face {
  font-family: Outfit;
  src: url('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf');
}
@font-face {
  font-family: Poppins;
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}

:root {
  --card: #ffffff;
  --text: #14212b;
  --soft-text: #56636e;
  --accent: #f2a22c;
  --on-accent: #14212b;
  --shadow: 0 2px 8px rgb(10 20 28 / 20%);
  --land: #eff0e4;
  --urban: #f1ede4;
  --building: #e3ded2;
  --forest: #d5e4c6;
  --contour: rgb(74 124 74 / 10%);
  --park: #cde5bf;
  --wetland: #c9e3d2;
  --water: #a9d3e6;
  --shore: #93c4db;
  --road: #ffffff;
  --road-casing: #dcd6c8;
  --primary: #fde5b4;
  --primary-casing: #e6c283;
  --railway: #a9afb2;
  --water-text: #1d5673;
  --park-text: #1c6240;
}

:root.dark {
  --card: #273947;
  --text: #f3f5f6;
  --soft-text: #a3b1bc;
  --shadow: 0 2px 8px rgb(0 0 0 / 45%);
  --land: #15242e;
  --urban: #1a2a37;
  --building: #233543;
  --forest: #17322f;
  --contour: rgb(98 204 152 / 6%);
  --park: #1b3d35;
  --wetland: #1a4147;
  --water: #164c6b;
  --shore: #1e5c7d;
  --road: #3c5162;
  --road-casing: #14222d;
  --primary: #75674a;
  --primary-casing: #14222d;
  --railway: #566875;
  --water-text: #a5d6f0;
  --park-text: #86d5ad;
}

html,
body,
.map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body,
.map.leaflet-container {
  background: var(--land);
  color: var(--text);
  font:
    13px/1.15 Outfit,
    Poppins,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.map {
  isolation: isolate;
  outline-offset: -2px;
}

.attribution {
  position: fixed;
  bottom: 8px;
  left: 12px;
  max-width: calc(100% - 40px);
  margin: 0;
  padding: 3px 8px;
  border-radius: 10px;
  background: var(--card);
  color: var(--soft-text);
  font-size: 11px;
  pointer-events: none;
}

.map .leaflet-control-scale {
  margin: 14px 16px;
}

.map .leaflet-control-scale-line {
  border-color: var(--soft-text);
  border-width: 1.5px;
  background: var(--land);
  color: var(--soft-text);
  font-size: 11px;
  text-shadow: none;
}

.controls {
  position: fixed;
  right: 12px;
  bottom: 40px;
  display: grid;
  gap: 8px;
}

.control {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  cursor: pointer;
  touch-action: manipulation;
}

.control-accent {
  margin-top: 8px;
  background: var(--accent);
  color: var(--on-accent);
}

.control:active {
  filter: brightness(0.9);
}

.control svg {
  width: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.control[aria-disabled='true'] svg {
  opacity: 0.3;
}
