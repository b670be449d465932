import { PUBLIC_PAGES, UNOFFICIAL_NOTICE, type PublicPage } from '@evenhand/contracts';
import { SESSION_DAYS } from './sessions';

interface PageText {
  title: string;
  /** HTML. `contact` is HTML too, and says whom to write to. */
  body(contact: string): string;
}

export const PAGE_TEXTS: Record<PublicPage, PageText> = {
  privacy: {
    title: 'Privacy policy',
    body: (contact) => `
<p>Evenhand works without an account. We do not sell data, build profiles or track you across apps.</p>
<h2>Without an account</h2>
<p>Your items, bells and settings stay on your device. Your trades and searches are worked out there, and are never sent to us. To show a price table or a curve, the app asks our server about those items, without saying who you are.</p>
<p>When you say whether a code worked, we keep the answer, its time, and a scrambled form of a random number made when you installed the app. It is different for every code, and is never tied to an account.</p>
<p>Our server sees your IP address when the app asks it for something. To stop floods of requests, it keeps a scrambled form of that address for about an hour.</p>
<h2>With an account</h2>
<p>Signing in is optional, and is for Roblox accounts aged 13 and up. You type your password on Roblox's own page, and we never see it. We keep:</p>
<ul>
<li>your Roblox user id and display name;</li>
<li>the items that you marked as owned or wanted, your bells and your alert settings, with when each was changed or removed;</li>
<li>a scrambled key for each device that is signed in. It stops working after ${SESSION_DAYS} days without use.</li>
</ul>
<p>We use these only to keep your devices in step. We keep no Roblox token, and cannot see or touch your Roblox items, friends or Robux.</p>
<h2>Other sites</h2>
<p>Item pictures load from the sites that publish them, which see your IP address. Nothing about you or your account is given to advertisers.</p>
<h2>Your choices</h2>
<p>We keep an account until you <a href="${PUBLIC_PAGES.deletion}">delete it</a>. Removing the app removes what is on your device. You, or your parent or guardian, can ask about your data by writing to ${contact}.</p>`,
  },
  terms: {
    title: 'Terms of use',
    body: (contact) => `
<p>Evenhand is free. By using it you accept these terms.</p>
<h2>Prices are opinions</h2>
<p>Values, codes and shop stock come from public community lists. They can be wrong or out of date, and they are not amounts of money. Each trade is your own decision. The app comes as it is, without a warranty, as far as the law allows.</p>
<h2>Unofficial</h2>
<p>${UNOFFICIAL_NOTICE} These terms are between you and us: Roblox is not responsible for the app or its support. Names and pictures belong to their owners.</p>
<h2>Fair use</h2>
<p>Follow Roblox's rules and those of each game. Do not send false code reports, overload the service or use another person's account. We may end the access of anyone who does.</p>
<h2>Accounts</h2>
<p>Signing in needs a Roblox account aged 13 or over. The <a href="${PUBLIC_PAGES.privacy}">privacy policy</a> says what we keep. For help, write to ${contact}.</p>`,
  },
  deletion: {
    title: 'Delete your account',
    body: (contact) => `
<h2>In the app</h2>
<ol>
<li>Open Settings, then Account. Sign in if you are signed out.</li>
<li>Choose Delete account, and confirm.</li>
</ol>
<h2>Without the app</h2>
<p>Write to ${contact} with your Roblox user id, which is the number in the address of your profile. We may ask you to show that the profile is yours. Never send a password.</p>
<h2>What is deleted</h2>
<p>Your user id, display name, synced items, bells and alert settings leave our database at once, and every device is signed out. This cannot be undone. Copies in backups go when those backups expire.</p>
<p>What is on your own devices stays there until you remove the app. Your Roblox account is not touched.</p>`,
  },
};
