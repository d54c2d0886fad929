import '@expo/metro-runtime';

import { registerApp } from '../components/root/registerApp';
import { DevFrame } from './panel/DevFrame';
import { devServices } from './standIns';

registerApp(devServices, DevFrame);
