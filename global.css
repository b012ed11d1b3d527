@import 'tailwindcss' source('./src');
@import 'uniwind';

/* A phone builds every style at launch, so only the heroui components in use bring theirs. */
@import './node_modules/heroui-native/lib/module/styles/variables.css';
@import './node_modules/heroui-native/lib/module/styles/base.css';
@import './node_modules/heroui-native/lib/module/styles/utilities.css';
@import './node_modules/heroui-native/lib/module/styles/theme.css';
@import './node_modules/heroui-native/lib/module/styles/components/button.css';
@import './node_modules/heroui-native/lib/module/styles/components/chip.css';
@import './node_modules/heroui-native/lib/module/styles/components/dialog.css';
@import './node_modules/heroui-native/lib/module/styles/components/input.css';
@import './node_modules/heroui-native/lib/module/styles/components/surface.css';
@import './node_modules/heroui-native/lib/module/styles/components/switch.css';
@source './node_modules/heroui-native/lib/module/components/{button,dialog,input}';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  /* In px, so that a larger text size grows only text in the browser, as it does on a phone. */
  --spacing: 4px;
  --radius: 8px;
  --field-radius: 16px;
  --container-column: 600px;
}

@theme inline static {
  --color-gauge: var(--gauge);
  --color-track: var(--track);
  --color-switch-off: var(--switch-off);
  --color-outline: var(--outline);
  --color-raised: var(--raised);
  --shadow-raised: 0 0 0 1px var(--separator), 0 4px 16px rgba(0, 0, 0, 0.18);
  --color-default-hover: var(--default-hover);
  --shadow-bar: 0 0 0 1px var(--separator);
}

@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --foreground: #18181b;
      --surface: #ffffff;
      --surface-secondary: #eaeaed;
      --default: #e6e6ea;
      --default-hover: #dcdce1;
      --muted: #5f5f68;
      --separator: #dedee3;
      --accent: #0b63ce;
      --accent-foreground: #ffffff;
      --outline: #c9c9d0;
      --raised: #ffffff;
      --danger: #c81e24;
      --danger-foreground: #ffffff;
      --warning: #a15c00;
      --gauge: #0485f7;
      --track: #d9d9df;
      --switch-off: #85858f;
      --backdrop: rgba(0, 0, 0, 0.4);
      --surface-shadow: 0 0 0 0 rgba(0, 0, 0, 0);
      --field-shadow: 0 0 0 1px rgba(0, 0, 0, 0.1);
    }

    @variant dark {
      --background: #060607;
      --foreground: #fcfcfc;
      --surface: #18181b;
      --surface-secondary: #232325;
      --default: #27272a;
      --default-hover: #323236;
      --muted: #a5a5ae;
      --separator: #2f2f34;
      --accent: #5eabff;
      --accent-foreground: #0a0a0c;
      --outline: #3f3f46;
      --raised: #2c2c31;
      --danger: #ff7b7d;
      --danger-foreground: #0a0a0c;
      --warning: #f7b750;
      --gauge: #0485f7;
      --track: #3a3a40;
      --switch-off: #71717a;
      --backdrop: rgba(0, 0, 0, 0.65);
      --surface-shadow: 0 0 0 0 rgba(0, 0, 0, 0);
      --field-shadow: 0 0 0 1px rgba(255, 255, 255, 0.14);
    }
  }
}
