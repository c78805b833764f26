/* Tokens: the same values as the phone's theme. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../Inter-Regular-subset.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../Inter-SemiBold-subset.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../Inter-Bold-subset.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('../Inter-ExtraBold-subset.woff2');
}

:root {
  --backdrop-start: #eef4fc;
  --backdrop-end: #e0eaf7;
  --glow: rgb(38 104 186 / 30%);
  --card: #fff;
  --input: #f2f7fc;
  --neutral-fill: #e7f0f8;
  --border: rgb(12 24 43 / 8%);
  --text: #0b1524;
  --secondary-text: #52617a;
  --accent: #17497f;
  --accent-fill: #e1edfb;
  --success: #176b3d;
  --success-fill: #e0f3e7;
  --warning: #8a5612;
  --warning-fill: #fcefd8;
  --danger: #b92b35;
  --danger-fill: #fce9ea;
  --chart-vigente: #2e9e5f;
  --chart-por-vencer: #eba53a;
  --chart-vencido: #d9434b;
  --chart-faltante: #c3cedc;
  --primary: #2f6db5;
  --button-gradient: linear-gradient(#2f6db5, #1f5490);
  --hero-gradient: linear-gradient(135deg, #0f2e57, #14406f 55%, #1b5290);
  --hero-text: #fff;
  --hero-secondary-text: #d3e1f3;
  --hero-fill: rgb(255 255 255 / 7%);
  --hero-border: rgb(255 255 255 / 20%);
  --marker: #6fdfa0;
  --viewer: #22324a;
  --shadow: 0 8px 22px rgb(20 64 111 / 8%);
  --popup-shadow: 0 16px 40px rgb(4 10 20 / 28%);
  --radius-tile: 13px;
  --radius-control: 16px;
  --radius-card: 22px;
  --radius-hero: 24px;
  --radius-sheet: 28px;
  --radius-pill: 999px;
  --target-size: 44px;
  --compact-target-size: 34px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop-start: #090b0f;
    --backdrop-end: #040506;
    --glow: rgb(47 109 181 / 42%);
    --card: #111419;
    --input: #171b22;
    --neutral-fill: #1e232c;
    --border: rgb(255 255 255 / 9%);
    --text: #f4f6f9;
    --secondary-text: #9aa6b6;
    --accent: #8fc0ff;
    --accent-fill: #17283f;
    --success: #6fdfa0;
    --success-fill: #162c23;
    --warning: #ffc97e;
    --warning-fill: #322818;
    --danger: #ff8b8b;
    --danger-fill: #351c20;
    --chart-faltante: #3a4350;
    --hero-gradient: linear-gradient(135deg, #0b1626, #0f2340 55%, #14335c);
    --viewer: #171b22;
    --shadow: 0 8px 22px rgb(0 0 0 / 30%);
  }
}
