import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { checkAlertsInBackground } from './alerts/background';
import { runtime } from './runtime';

checkAlertsInBackground(runtime);
registerRootComponent(() => <Root runtime={runtime} />);
