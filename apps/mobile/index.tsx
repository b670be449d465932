import '@expo/metro-runtime';
import './src/global.css';
import { registerRootComponent } from 'expo';
import { apiUrl } from '@/lib/api-url';
import { Root } from '@/root';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createRuntime } from '@/services/runtime';
import { device } from '@/services/storage/device';

const runtime = createRuntime({ backend: createHttpBackend(apiUrl()), device });

registerRootComponent(() => <Root runtime={runtime} />);
