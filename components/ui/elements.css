/* React Native's defaults, for elements.web.tsx. */
@layer base {
  .box,
  .letters {
    box-sizing: border-box;
    margin: 0;
    border: 0 solid;
  }

  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  .touchable {
    align-items: stretch;
    padding: 0;
    background: none;
    touch-action: manipulation;
    user-select: none;
    cursor: pointer;
  }

  .touchable:disabled {
    cursor: auto;
  }

  .letters {
    font-weight: normal;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  /* A note in Arabic or Hebrew runs its own way, whatever is highlighted inside it. */
  .box > .letters {
    unicode-bidi: plaintext;
  }

  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
  }
}
