import { type ReactElement } from 'react';

import { DocumentScreen } from './DocumentScreen';

const PRIVACY_TEXT = `
Hurdle has no analytics, no advertising and no tracking. You can use all of it without an account.

## While you are signed out

Nothing leaves this phone. Your progress, notes, pipeline and contacts are in a database that only Hurdle can open. Hurdle first contacts a server when you ask to sign in, create an account or reset a password.

Android's automatic backup is turned off for Hurdle. A backup of a whole iPhone, to iCloud or a computer, is your own setting, and it includes Hurdle's data.

## While you are signed in

An account backs up your data and syncs it between your devices. It is stored with Google's Firebase service, which also receives your IP address with each request. The account holds:

- Your email address, your password in hashed form, and an account ID.
- Your pipeline, interviews, debriefs, contacts and outreach.
- Your study progress, ratings, bookmarks, notes and finished paper LBO attempts. Review counts carry a random ID for each installation.
- Your daily goal and target segments.
- A marker for each item that you delete, so that your other devices delete it too. It keeps IDs and dates, such as which directory firm it was, but nothing that you typed.

No other user can read it. It is encrypted in transit and at rest, but not end to end. While you are signed in, Hurdle also checks for new content once a day.

## What never syncs

Deal sheets are never synced or exported. Your Premium status and reminder settings also stay on this phone.

## When you leave the app

- Purchases are handled by the App Store or Google Play. Hurdle asks the store whether you are subscribed and never sees your payment details.
- "Find people" opens LinkedIn with the firm's name and the seniority you chose.
- An export goes wherever you send it from the share sheet.

## Deleting your data

"Delete all my data" in Me erases everything on this phone except your Premium status. If you are signed in, it first deletes your account and its data. Only the account ID and the time of deletion are kept, so that another device cannot upload the data again.
`;

export function PrivacyScreen(): ReactElement {
  return <DocumentScreen title="Privacy" markdown={PRIVACY_TEXT} />;
}
