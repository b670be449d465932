@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* In px, so that a larger text size grows the text and leaves the grid alone. */
  --spacing: 4px;

  --radius-control: 3px;
  --radius-card: 10px;
  --radius-sheet: 20px;

  --container-page: 1200px;
  --container-column: 680px;
  --container-sheet: 560px;

  /* Phones choose a weight by family name. */
  --font-sans: 'Lato_400Regular';
  --font-strong: 'Lato_700Bold';
  --font-mono: 'GeistMono_400Regular';
  --font-mono-strong: 'GeistMono_600SemiBold';
}

@layer base {
  html {
    background-color: var(--color-page);
    scrollbar-color: var(--color-line) transparent;
  }
}

@layer theme {
  :root {
    @variant web {
      --font-sans: 'Lato_400Regular', system-ui, sans-serif;
      --font-strong: 'Lato_700Bold', system-ui, sans-serif;
      --font-mono: 'GeistMono_400Regular', ui-monospace, monospace;
      --font-mono-strong: 'GeistMono_600SemiBold', ui-monospace, monospace;
    }

    @variant dark {
      --color-page: #101010;
      --color-raised: #1d1a18;
      --color-pressed: #282422;
      --color-line: #3d3a39;
      --color-ink: #eeeeee;
      --color-muted: #b8b3b0;
      --color-faded: #8a8380;
      --color-action: #fafafa;
      --color-on-action: #101010;
      --color-gain: #a0ca92;
      --color-loss: #ee6018;
    }

    @variant light {
      --color-page: #f6f5f4;
      --color-raised: #ffffff;
      --color-pressed: #ebe9e7;
      --color-line: #d6d2cf;
      --color-ink: #171514;
      --color-muted: #524d4a;
      --color-faded: #6d6663;
      --color-action: #171514;
      --color-on-action: #fafafa;
      --color-gain: #2f6b1f;
      --color-loss: #b03f05;
    }
  }
}
