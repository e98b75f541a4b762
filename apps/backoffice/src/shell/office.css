@import 'antd/dist/reset.css';

:root {
  color-scheme: light dark;
}

body {
  font-variant-numeric: tabular-nums;
}

.lucide {
  vertical-align: -0.18em;
}

.office {
  min-height: 100dvh;
  background: var(--ant-color-bg-layout);
}

.page-title {
  min-height: var(--ant-control-height);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(184px, 1fr));
  gap: 16px;
}

/* Makes all of the card around a link its target. */
.whole-card::after {
  content: '';
  position: absolute;
  inset: 0;
}

.halves {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: 16px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;

  > * {
    max-width: 100%;
  }
}

.row-fields {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  column-gap: 8px;
  min-width: 0;

  > div {
    flex: 1 1 100px;
    min-width: 0;
    margin-bottom: 12px;
  }
}

.desk {
  display: grid;
  flex: 1;
  gap: 12px;
}

@media (width >= 1024px) {
  .desk {
    grid-template: minmax(420px, 1fr) / max(21%, 210px) minmax(0, 1fr);
    grid-auto-columns: 26%;
    grid-auto-flow: column;

    /* A pane scrolls by itself, and never makes the page taller. */
    > * {
      contain: size;
    }
  }
}

@media (width >= 768px) {
  .data-table.roomy table {
    min-width: 860px;
  }

  .data-table .heading {
    min-width: 12em;
  }

  /* Lines up with the text of the column's buttons. */
  .data-table .actions:not(:has(button)) {
    text-indent: 8px;
  }
}

@media (width < 768px) {
  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
  }

  .halves {
    grid-template-columns: minmax(0, 1fr);
  }

  form label:has([type='radio'], [type='checkbox']) {
    padding-block: 11px;
  }

  .filters > * {
    flex: 1 1 auto;
  }

  /* Ant Design sets a cell's alignment inline, and its padding with long selectors. */
  .data-table {
    :is(colgroup, thead) {
      display: none;
    }

    :is(table, tbody, tr, td) {
      display: flow-root;
    }

    tr + tr {
      margin-top: 12px;
      padding-top: 12px;
      border-top: 1px solid var(--ant-color-border-secondary);
    }

    td {
      padding: 3px 0 !important;
      border: 0 !important;
      background: none !important;
      text-align: start !important;
      white-space: normal !important;
    }

    td[data-label]:not(.full-width, .actions) {
      margin-left: 96px;

      &::before {
        content: attr(data-label);
        float: left;
        width: 88px;
        margin-left: -96px;
        color: var(--ant-color-text-description);
      }
    }

    /* Room for a thumb, without a taller line. */
    td:not(.actions) a {
      position: relative;
      padding-block: 14px;
    }

    td.heading::first-line {
      font-weight: 600;
    }

    td.actions {
      display: flex;
      gap: 8px;
      margin-top: 6px;

      > * {
        flex: 1;
        height: var(--ant-control-height);
        border-radius: var(--ant-border-radius);
        background: var(--ant-color-bg-layout);
        line-height: var(--ant-control-height);
        text-align: center;
      }
    }
  }
}
