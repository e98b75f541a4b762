@import 'antd/dist/reset.css';

body {
  font-variant-numeric: tabular-nums;
}

.lucide {
  vertical-align: -0.18em;
}
