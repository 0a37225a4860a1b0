import { type ReactElement } from 'react';

import { DocumentScreen } from './DocumentScreen';

const TERMS_TEXT = `
Hurdle is a study aid and a personal tracker. By using it you accept these terms, along with those of the store you installed it from. On iPhone, Apple's standard license agreement for apps also applies.

## Your license

You may use Hurdle and its content for your own preparation. You may not copy, resell or publish the content. What you write in the app is yours.

## Premium

- Premium is a monthly or annual subscription that unlocks all content. The price is shown before you subscribe and is charged to your store account.
- It renews automatically until you cancel in your store account settings. On iPhone, cancel at least 24 hours before the renewal.
- Deleting the app or your data does not cancel it. Refunds are handled by the store.
- If Premium ends, your progress and notes on locked items are kept.

## What Hurdle is not

Hurdle is not investment, legal, tax or career advice, and it cannot promise an interview or an offer. The content was written by an AI model and can contain errors. Companies in examples are fictional.

Facts about firms and headhunters change, so confirm them before you rely on them. Hurdle is not affiliated with any firm it lists, and their names belong to them.

## Your employer's rules

Your bank may restrict what you record about its deals and may require you to disclose an offer. Read its current policy, and use code names in deal sheets.

## Liability

Hurdle is provided as it is. To the extent that the law allows, we are not liable for losses that result from its use, including a late or missed reminder.
`;

export function TermsScreen(): ReactElement {
  return <DocumentScreen title="Terms" markdown={TERMS_TEXT} />;
}
