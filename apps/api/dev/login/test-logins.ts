/** The players that the local provider offers. Like Roblox's, a subject is a string of digits. */
export const TEST_LOGINS = [
  { sub: '1000000001', name: 'Maple Trader', preferred_username: 'maple_trader' },
  { sub: '1000000002', name: 'Pixel Otter', preferred_username: 'pixel_otter' },
  { sub: '9007199254740993', name: 'Night Heron', preferred_username: 'night_heron' },
];
