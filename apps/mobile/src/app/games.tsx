export { GamePicker as default } from '@/components/games/game-picker';
