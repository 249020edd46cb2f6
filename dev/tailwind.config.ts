import appConfig from '@exerta/mobile/tailwind.config';
import type { Config } from 'tailwindcss';

export default {
  ...appConfig,
  content: [...appConfig.content, `${__dirname}/app/**/*.tsx`],
} satisfies Config;
