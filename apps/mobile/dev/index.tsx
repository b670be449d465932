import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { runtime } from './runtime';

registerRootComponent(() => <Root runtime={runtime} />);
