import { createPhrasePattern, createPhraseSource } from '@/domain/secrets/phrases';
import type { LabelRule } from '@/domain/secrets/vocabulary/label-rule';

const STREET_NAME = String.raw`(?:\w+ ){1,3}(?:st|street|ave|avenue|rd|road|blvd|drive|lane)\b`;
// These reject a part of a price, date, time, phone number, masked number or street address.
const NUMBER_START = String.raw`(?<![\w$€£₹+]|[•*x]{2} ?|\d[.,:/-]|[\s+(]\d{1,4}\)? )`;
const NUMBER_END = String.raw`(?![\w%]|[.,:/-]\d| \d{3,7}\b| \d \d| ?[€£]| (?:ft|m|km|mi|yds)\b| ${STREET_NAME})`;
// Recognition can turn the digit 0 into the letter o.
const DIGITS = String.raw`\d{3,4}[ -]\d{3,4}|\d[\do]{3,7}|\d(?:[ -]\d){3,7}|\d\d(?:[ -]\d\d){1,3}`;
/** One digit a line, unless they count up like a keypad or a list. */
const BOXED_DIGITS = String.raw`(?<!\d\n)(?!1\n2\n3)\d(?:\n\d){3,5}(?!\n\d)`;

function createCodePattern(source: string): RegExp {
  return new RegExp(`(?=\\w)${NUMBER_START}(?:${source})${NUMBER_END}`, 'g');
}

const NUMERIC_CODE = createCodePattern(`${DIGITS}|${BOXED_DIGITS}`);
const KEYPAD_CODE = createCodePattern(
  String.raw`${DIGITS}|[a-cxyz]?\d{3,6}[a-cxyz]?|\d{1,3}[ab]\d{1,3}`,
);
const ALPHANUMERIC_CODE = createCodePattern(
  String.raw`${DIGITS}|(?=[a-z\d-]{0,7}(?:[a-z]-?\d|\d{3}))(?:[a-z\d]{3,4}-[a-z\d]{3,4}|[a-z\d]{5,10})`,
);

const BOOKING_CONTEXT = createPhrasePattern(`
  booking, reservation, confirmation, check-in, itinerary, boarding, buchung*, reservierung*,
  bestätigungsnummer, reserva, prenotazione, boeking*, reservering*, rezerwacj*, bokning*,
  meeting id, webinar, zoom, google meet, meet google, microsoft teams, webex, dial-in, join by phone,
  driver, courier, parcel, pickup, pick-up point, collection`);
const POSTAL_CONTEXT = createPhrasePattern(`
  india, postal, post office, deliver to, delivery address, shipping address, road, rd, street, nagar,
  plot, floor, opp, layout, head office, marg, colony, sector, district, landmark, pradesh, karnataka, maharashtra, tamil nadu, kerala, gujarat,
  rajasthan, bengal, telangana, punjab, haryana, bihar, odisha, assam, goa, delhi, mumbai, bengaluru,
  bangalore, chennai, kolkata, hyderabad, pune, ahmedabad, jaipur, lucknow, kochi, noida, gurugram`);
const SIGN_IN_CONTEXT = createPhrasePattern(`
  verif*, authenti*, autentic*, one-time, two-factor, two-step, to sign in, to log in, to login,
  signing in, logging in, signed in, access your account, code expires in, code will expire in,
  sign-in attempt, not share, don't share, never share, not give, didn't request,
  did not request, confirm your email, confirm your account, confirm your identity, confirm it's you,
  approve, authorise, authorize, anmeld*, nicht weiter*, niemandem, ne le partagez, ne le communiquez,
  connexion, connecter, no lo compartas, no compartas, iniciar sesión, non condivider*, accedere,
  não partilhe, não compartilhe, inloggen, in te loggen, deel deze, logowani*, nie udostępniaj, logga in`);
const OFFER_WORDS = `
  off, a free, discount, promo*, coupon, voucher, checkout, add to basket, add to cart, redeem, collect*, pickup, pick up, locker, rabatt*,
  gutschein*, réduction, descuento, sconto, desconto, korting*`;
const OFFER_CONTEXT = createPhrasePattern(OFFER_WORDS);
const DOOR_CONTEXT = createPhrasePattern(`
  door, front gate, side gate, the gate, garage, lockbox, lock box, key box, key safe, keypad, padlock,
  haustür, tür, porte, immeuble, portail, puerta, portone, porta, deur, voordeur, drzwi`);
const DEVICE_CONTEXT = createPhrasePattern(`
  alarm*, disarm, the safe, to unlock, bike lock, padlock, tresor, coffre, caja fuerte, allarme, kluis`);
const DEVICE_LABELS = 'phone, iphone, ipad, tablet, laptop, computer';
/** "The code for your phone", "get into the tablet" */
const DEVICE_ACCESS_CONTEXT = new RegExp(
  `${createPhraseSource('code for *, code to *, get into *, unlock *')}\\s${createPhraseSource(DEVICE_LABELS)}`,
);

const PIN_LABELS = `
  pin, pins, pin code, pincode, pinkod, pinkode, pin kod, pin kode, pin koodi, code pin, código pin,
  codice pin, kod pin, пин, пин код`;
const PASSCODE_LABELS = 'passcode, passcodes, pass code, kenncode, code secret';
const ACCESS_CODE_LABELS = `
  access code, zugangscode, code d'accès, código de acceso, código de acesso, codice di accesso,
  toegangscode, kod dostępu`;
const CODE_LABELS = 'code, código, codice, kod, kode, koden, koodi, cod, codul, код, κωδικός';

/** PINs, passcodes, door codes, one-time codes and a card's security code. */
export const CODE_RULES: readonly LabelRule[] = [
  {
    type: 'card',
    labels: `cvv, cvc, card security code, card verification code, security code, kartenprüfnummer,
      prüfnummer, cryptogramme, código de seguridad, código de segurança, codice di sicurezza`,
    value: createCodePattern(String.raw`\d{3}`),
    position: 'adjacent',
    // An empty payment form shows sample values.
    excludedContext: createPhrasePattern('mm yy, mm yyyy, mm aa, mm jj'),
  },
  {
    type: 'pin',
    labels: `card pin, card's pin, debit pin, credit pin, visa pin, amex pin, mastercard pin, atm pin,
      bank pin, banking pin, sim pin, phone pin, upi pin, mpin, pin for your card, pin for my card,
      pin for the card, my pin, puk, geheimzahl, geheimnummer, karten pin, code confidentiel,
      code de ma carte, code de la carte, code carte, clave de la tarjeta,
      número secreto, codice segreto, tunnusluku, personal identification number,
      banking security number`,
    value: NUMERIC_CODE,
    position: 'linked',
  },
  {
    type: 'bookingPin',
    labels: `${PIN_LABELS}, ${PASSCODE_LABELS}, ${ACCESS_CODE_LABELS}`,
    value: ALPHANUMERIC_CODE,
    position: 'linked',
    requiredContext: BOOKING_CONTEXT,
    excludedContext: createPhrasePattern(
      'my card, new card, debit, atm, banking, sim, phone passcode',
    ),
  },
  {
    type: 'pin',
    labels: 'pins, pin numbers, pin codes',
    value: NUMERIC_CODE,
    position: 'following',
    requiredContext: createPhrasePattern('visa, mastercard, amex, debit, credit, atm, sim'),
    excludedContext: OFFER_CONTEXT,
  },
  // India's six-digit postcode is also called a PIN.
  {
    type: 'pin',
    labels: PIN_LABELS,
    value: createCodePattern(String.raw`(?!\d{3} ?\d{3}\b)(?:${DIGITS})`),
    position: 'linked',
  },
  {
    type: 'pin',
    labels: PIN_LABELS,
    value: NUMERIC_CODE,
    position: 'linked',
    excludedContext: POSTAL_CONTEXT,
  },
  { type: 'passcode', labels: PASSCODE_LABELS, value: ALPHANUMERIC_CODE, position: 'linked' },
  {
    type: 'passcode',
    labels: `unlock code, lock code, screen lock, screen time code, voicemail code, ipad code, iphone code,
      tablet code, laptop code, alarm code, disarm code, safe code, safe combination,
      lock combination, locker combination, locker combo, entsperrcode, gerätecode, alarmcode, tresorcode,
      code de déverrouillage, code de l'alarme, code alarme, código de desbloqueo, código de la alarma,
      código do alarme, codice di sblocco, codice allarme, kluiscode, larmkod, alarmkode, kod do alarmu`,
    value: KEYPAD_CODE,
    position: 'linked',
  },
  {
    type: 'oneTimeCode',
    labels: `otp, totp, one-time code, one-time pin, one-time passcode, one-time password, single-use code,
      verification code, verification number, verification pin, security code, login code, log-in code,
      sign-in code, authentication code, authenticator code, fa code, mfa code, two-factor code, sms code,
      reset code, temporary code, einmalcode, einmalpasswort, sicherheitscode, verifizierungscode,
      anmeldecode, freigabecode, mtan, smstan, sms tan, ihre tan, die tan, code de vérification,
      code de sécurité, code à usage unique, code de connexion, code de validation, code d'authentification,
      código de verificación, código de seguridad, código de un solo uso, código de inicio de sesión,
      clave temporal, código de verificação, código de segurança, código de autenticação,
      codice di verifica, codice di sicurezza, codice monouso, verificatiecode, beveiligingscode, inlogcode,
      eenmalige code, kod weryfikacyjny, kod jednorazowy, kod sms, kod autoryzacyjny, engångskod,
      verifieringskod, säkerhetskod, engangskode, bekræftelseskode, bekreftelseskode, sikkerhedskode,
      sikkerhetskode, vahvistuskoodi, vahvistuskoodisi, ověřovací kód, overovací kód, ellenőrző kód,
      cod de verificare, codul de verificare, doğrulama kodu, doğrulama kodunuz, код подтверждения,
      код підтвердження, κωδικός επαλήθευσης`,
    value: ALPHANUMERIC_CODE,
    position: 'linked',
  },
  {
    type: 'oneTimeCode',
    labels: `authenticator, authy, aegis, freeotp, duo mobile, verification codes, fa codes,
      two-step verification, verify it's you, verify your email, verify your identity, verify your account`,
    value: createCodePattern(String.raw`\d{3} ?\d{3}(?= ?\d{0,2}s?(?:\n|$))`),
    position: 'following',
  },
  {
    type: 'oneTimeCode',
    labels: 'codes, accounts, tokens, google, microsoft, github, amazon, facebook, dropbox, paypal',
    value: /(?<=\n)\d{3} (?!\d00)\d{3}(?=(?: \d\d?s?)?\n[^€£$]{3,80}\n\d{3} (?!\d00)\d{3}\b)/g,
    position: 'following',
  },
  {
    type: 'passcode',
    labels: 'alarm, safe, garage, front door, padlock, bike lock',
    value: createCodePattern(
      String.raw`(?<=[:=] | is )(?!0[4-9][0-5][05])(?:${DIGITS})(?! [a-z]{1,2}\b)`,
    ),
    position: 'adjacent',
  },
  {
    type: 'doorCode',
    labels: `${ACCESS_CODE_LABELS}, door code, door pin, gate code, entry code, entrance code,
      building code, garage code, keypad code, key code, keycode, lockbox code, lock box code, key box code,
      key safe code, türcode, digicode, code porte, code d'entrée, código de la puerta, código del portal,
      código da porta, codice porta, deurcode, portkod, portkoden, dörrkod, dørkode, ovikoodi,
      kod do drzwi, kod do domofonu, kod do bramy`,
    value: KEYPAD_CODE,
    position: 'linked',
  },
  {
    type: 'doorCode',
    labels: 'lockbox, lock box, key box, key safe, keysafe, schlüsselbox, boîte à clés',
    value: NUMERIC_CODE,
    position: 'adjacent',
  },
  // The label "code" is ambiguous, so `requiredContext` selects the type.
  {
    type: 'oneTimeCode',
    labels: `${CODE_LABELS}, confirmation code, activation code, bestätigungscode, code de confirmation,
      código de confirmación, código de confirmação, codice di conferma, bevestigingscode`,
    value: ALPHANUMERIC_CODE,
    position: 'linked',
    requiredContext: SIGN_IN_CONTEXT,
    excludedContext: createPhrasePattern(
      `${OFFER_WORDS}, reservation, check-in, flight, appointment`,
    ),
  },
  {
    type: 'oneTimeCode',
    labels: 'bestätigungscode, bevestigingscode',
    value: NUMERIC_CODE,
    position: 'linked',
    excludedContext: BOOKING_CONTEXT,
  },
  {
    type: 'oneTimeCode',
    labels: 'use, enter',
    value: NUMERIC_CODE,
    position: 'adjacent',
    requiredContext: SIGN_IN_CONTEXT,
  },
  {
    type: 'passcode',
    labels: `${CODE_LABELS}, combination, combo`,
    value: NUMERIC_CODE,
    position: 'linked',
    requiredContext: DEVICE_CONTEXT,
    excludedContext: createPhrasePattern('add to *, in stock'),
  },
  {
    type: 'passcode',
    labels: DEVICE_LABELS,
    value: NUMERIC_CODE,
    position: 'linked',
    requiredContext: DEVICE_ACCESS_CONTEXT,
  },
  {
    type: 'doorCode',
    labels: `${CODE_LABELS}, combination, combo, keypad`,
    value: KEYPAD_CODE,
    position: 'linked',
    requiredContext: DOOR_CONTEXT,
    excludedContext: OFFER_CONTEXT,
  },
  {
    type: 'oneTimeCode',
    labels: CODE_LABELS,
    value: NUMERIC_CODE,
    position: 'linked',
    requiredContext: createPhrasePattern(`
      your code, your * code, your * * code, digit code, dein code, dein * code, ihr code, ihr * code,
      votre code, ton code, tu código, su código, seu código, teu código, tuo codice, je code, uw code,
      twój kod, din kod, din kode, ваш код`),
    excludedContext: OFFER_CONTEXT,
  },
];
