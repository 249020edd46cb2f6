import '@exerta/mobile/global.css';
import './app/preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './app/DevApp';

registerRootComponent(DevApp);
