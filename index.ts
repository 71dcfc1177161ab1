import 'expo-router/entry';
import { startOpening } from './lib/hooks/core/startup';

// SQLite and the fonts load on other threads while the router builds its first screen.
startOpening();
