export { exportWebBuild as default } from '@exerta/dev/preview/webBuild';
