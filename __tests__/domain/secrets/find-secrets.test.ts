import fc from 'fast-check';

import { findSecrets } from '@/domain/secrets/find-secrets';
import { scanText } from '@/domain/secrets/scanned-text';

const CARD = '4242 4242 4242 4242';
const WALLET_WORDS =
  'lunar gospel anchor thunder basket crystal fiscal oblige rookie sketch uphold vivid'.split(' ');
const PLAIN_PHRASE = WALLET_WORDS.join(' ');

const numberWords = (words: string[]) =>
  words.map((word, index) => `${index + 1}. ${word}${index % 3 === 2 ? '\n' : ' '}`).join('');

const listSecrets = (text: string) =>
  findSecrets(text).map(({ type, start, end }) => [type, text.slice(start, end)]);

describe('findSecrets', () => {
  it.each([
    ['card', '4242424242424242', '4242424242424242'],
    ['card', '5105-1051-0510-5100', '5105-1051-0510-5100'],
    ['card', '4242\u00a04242\u00a04242\u00a04242', '4242\u00a04242\u00a04242\u00a04242'],
    ['card', '3714 496353 98431', '3714 496353 98431'],
    ['card', '4242 4242\n4242 4242', '4242 4242\n4242 4242'],
    ['card', `Order summary\n${CARD}`, CARD],
    ['card', `Order number 5512\n${CARD}`, CARD],
    ['card', `Order number Card number\n${CARD}`, CARD],
    ['card', `charge the booking ${CARD}`, CARD],
    ['card', `Für die Bestellung: ${CARD}`, CARD],
    ['card', `Ticket ${CARD} 12/29`, CARD],
    ['card', 'VISA\n4242\n4242 A LEE\n4242\n4242', '4242\n4242 A LEE\n4242\n4242'],
    ['card', '4242 4242 4242 4241\nCVC 907', '907'],
    ['bankAccount', 'NL91ABNA0417164300', 'NL91ABNA0417164300'],
    ['bankAccount', 'to nl92 abna 0417 1643 00.', 'nl92 abna 0417 1643 00'],
    ['bankAccount', 'NL91 ABNA O417 1643 OO', 'NL91 ABNA O417 1643 OO'],
    ['bankAccount', 'NL91ABNA041716430', 'NL91ABNA041716430'],
    ['bankAccount', 'ES91 2100 0418\n4502 0005 1332', 'ES91 2100 0418\n4502 0005 1332'],
    ['bankAccount', 'IBAN: ES91 2100', 'IBAN: ES91 2100'],
    ['bankAccount', 'Sort code 20-41-77\nAccount number 5512 0934', '5512 0934'],
    ['bankAccount', 'A/C No. 50100234567891\nIFSC ABCD0001234', '50100234567891'],
    ['identityNumber', 'Permanent Account Number\nBNZPM2501F', 'BNZPM2501F'],
    ['authenticatorKey', 'Manual entry\nmzxw 6ytb oizd cmrt', 'mzxw 6ytb oizd cmrt'],
    ['password', 'Wi-Fi PASSWORD: otter', 'otter'],
    ['password', 'your pass-\nword is blue otter, ok?', 'blue otter'],
    ['password', 'Forgot password?', ''],
    ['password', 'Gästepasswort\nOtter#9', 'Otter#9'],
    ['password', 'HASŁO: Żubr-9', 'Żubr-9'],
    ['password', 'Пароль: vydra9', 'vydra9'],
    ['password', 'WlFl KEY: OTTERl9', 'OTTERl9'],
    ['pin', 'YOUR CARD PlN lS 7305', '7305'],
    ['identityNumber', 'SOClAL SECURlTY 219099999', '219099999'],
    ['password', 'PW = otter', 'otter'],
    ['password', 'User: ana\nPass: otter', 'otter'],
    ['password', 'TV login\nana@example.com\nOtter#2291', 'Otter#2291'],
    ['password', 'postgres://app:otter9@db.example/app', 'otter9'],
    ['password', 'WIFI:T:WPA;S:Attic;P:otter;;', 'otter'],
    ['recoveryKey', 'Save your recovery\nkey', ''],
    ['recoveryKey', 'Clé de récupération\nXK4P-9QRT-22MB-LLZ7', 'XK4P-9QRT-22MB-LLZ7'],
    ['pin', 'The PIN for your card ending 1111 is 9042.', '9042'],
    ['pin', "what's the pin?\n18:04\n9042", '9042'],
    ['pin', 'View PIN\n9 0 4 2', '9 0 4 2'],
    ['pin', 'PIN1 PUK1\n9042 55820193', '9042'],
    ['pin', 'PIN 1 9042', '9042'],
    ['pin', 'I changed the PIN to 9042', '9042'],
    ['pin', "forgot the pin? it's 9042", '9042'],
    ['pin', 'El PIN de la tarjeta es el 9042', '9042'],
    ['pin', 'Ihre Geheimzahl lautet 9042', '9042'],
    ['passcode', 'tablet passcode is 904211', '904211'],
    ['passcode', 'Alarm code 9042', '9042'],
    ['passcode', 'alarm code?\n18:04\n9042 and then OK', '9042'],
    ['passcode', 'how do I get into the tablet\n904211', '904211'],
    ['doorCode', 'The code for the side door is 9042#', '9042'],
    ['bookingPin', 'Reservation 5512093377\nPIN code: 9042', '9042'],
    ['oneTimeCode', 'G-582014 is your verification code.', '582014'],
    ['oneTimeCode', 'Your Chatter code: 301-772', '301-772'],
    ['oneTimeCode', 'Enter this code to sign in:\nK7Q-2XB', 'K7Q-2XB'],
    ['oneTimeCode', 'Votre code de connexion : 118204', '118204'],
    ['oneTimeCode', 'Authenticator\nMail: ana\n204 918', '204 918'],
    ['authenticatorKey', 'otpauth://totp/a?secret=JBSWY3DP', 'otpauth://totp/a?secret=JBSWY3DP'],
    ['authenticatorKey', 'Enable 2FA\nOr enter it manually\nJBSWY3DPEHPK3PXP', 'JBSWY3DPEHPK3PXP'],
    ['backupCodes', 'Recovery codes\na1f3c-99b02 77de1-0c4a9', '77de1-0c4a9'],
    ['apiKey', 'sk-proj-Ab3dE9fGh1JkLmN0', 'sk-proj-Ab3dE9fGh1JkLmN0'],
    ['apiKey', 'MAILER_TOKEN=9f8e7d6c5b4a392817', '9f8e7d6c5b4a392817'],
    ['privateKey', 'Private key\n4c0883a69102937d6231', '4c0883a69102937d6231'],
    ['passportNumber', 'Type Passport No.\nP 533401872', 'P 533401872'],
    ['identityNumber', '412-55-0193', '412-55-0193'],
    ['identityNumber', 'ni no: jg103759a', 'jg103759a'],
    ['identityNumber', 'Steuer-ID: 86 095 742 719', '86 095 742 719'],
    ['identityNumber', 'DNI 48291037K', '48291037K'],
    ['identityNumber', 'DRIVER LICENSE\nDOB 08/31/1977\nI1234568', 'I1234568'],
    ['walletWords', PLAIN_PHRASE, PLAIN_PHRASE],
  ])('finds a %s in %j', (type, text, value) => {
    expect(listSecrets(text)).toContainEqual([type, value]);
  });

  it.each([
    ['after a network name', 'wifi is Attic / otter-2291', 'otter-2291'],
    ['of plain letters after a network name', 'WiFi: Attic / lanterns', 'lanterns'],
    ['with a spelling hint', 'wifi?\nlanterns\nall lowercase', 'lanterns'],
    ['that starts like a provider', 'wifi?\nskylark2291', 'skylark2291'],
    ['with a full stop', 'tv pw?\nLantern.2291', 'Lantern.2291'],
    ['after a verb', 'the new one is Otter!2291 now', 'Otter!2291'],
    ['below a default network name', 'your wifi?\nLinksys2291\nblueotter7', 'blueotter7'],
    ['in the message after an address', 'ana@example.com\n18:04\nblueotter7', 'blueotter7'],
    ['in a sentence with an address', 'use ana@example.com and Otter2291, ok?', 'Otter2291'],
    ['after a user name', 'admin / otter2291', 'otter2291'],
    ['that answers a question', 'tv pw?\nblueotter7', 'blueotter7'],
    ['on the label of a router', 'SSID ATTIC22\nWPA2 7D41C9E0B3', '7D41C9E0B3'],
    ['from a generator', 'Generator\nblue-otter-lantern\nCopy', 'blue-otter-lantern'],
    ['of random letters', 'qZ4mVt8kRw2xPb', 'qZ4mVt8kRw2xPb'],
    ['with a symbol, alone on its line', 'Work\nOtter!2291', 'Otter!2291'],
  ])('finds an unlabelled password %s', (_description, text, value) => {
    expect(listSecrets(text)[0]).toEqual(['password', value]);
  });

  it('reads the random passcode of a meeting only as a bookingPin', () => {
    const text = 'Sign in with meeting ID 551 209 3377\nPasscode: q7Zk4Rwb';
    expect(listSecrets(text)).toEqual([['bookingPin', 'q7Zk4Rwb']]);
  });

  it.each([
    ['in a numbered grid', numberWords(WALLET_WORDS)],
    ['with misread words', `My wallet:\n${PLAIN_PHRASE.replace(/k/g, 'x')}`],
    ['that are half on screen', `Restore\n${numberWords(WALLET_WORDS.slice(6))}`],
    [
      'from the list of another language',
      `Frase semilla\n${numberWords('ábaco brisa cueva dardo espuma faro'.split(' '))}`,
    ],
  ])('finds wallet words %s', (_description, text) => {
    expect(findSecrets(text)).toMatchObject([{ type: 'walletWords' }]);
  });

  it.each([
    '',
    '4242 4242 4242 4241',
    '4242 4242 4242 4242 4242 42',
    `Tracking number: ${CARD}`,
    `Permit number\n${CARD}`,
    'ORDER #4242424242424242',
    'E-ticket number Seat\n4242424242424242',
    'Scores\n4242\n4242\n4242\n4242',
    '1800000000002',
    '2010 2014 2018 2022',
    'Pin to top\n9042',
    '4242424242 424242',
    'Visa •••• 4242',
    'Boarding pass\nBA12 Gate 2214 Seat 14A Zone 3 Terminal 5',
    'CH473124829US 12 March 2027',
    'Gas bill\nAccount number 55120934\nPay by bank transfer',
    'Call +44 20 7946 0958',
    'Double room, £240 pw',
    'WIFI:T:nopass;S:Library;P:;;',
    'the wifi is called Attic2291',
    'Wi-Fi\nOther networks\nAttic2291\nCellar2291',
    'Free wifi\n300Mbps\nRoom2291',
    'ana@example.com\n@ana_2291',
    'ana@example.com\nOrder Otter-2291',
    'Sign in\nUsername\nana_otter_22',
    'Fix the login page\n7be04d1f',
    'Discount code\nOtter20%Off',
    'Pass: Speaker\nWiFi: Hall',
    'Enter your PIN\n1 2 3\n4 5 6\n7 8 9',
    'Your PIN is in the post.\nCall 0345 300 0000',
    'Green Park, New Delhi\nPincode: 110016',
    'Otter enamel pin\n9042 sold',
    'We sent a verification code to\n+1 415 555 0142',
    'Your code is 202720. Get 20% off',
    'Error code 40312\nCould not verify the connection',
    'Backup codes: 8 remaining',
    'A seed phrase restores your wallet. Never share it.',
    'apple banana bread butter cheese milk rice onion garlic tomato potato lemon',
    `Vocabulary\n${numberWords(WALLET_WORDS)}`,
    'export API_KEY=your_api_key_here',
    'Bring your passport\nRef 48210933',
    'SSN: ***-**-9042',
    'Part 482-10-9337',
  ])('ignores %j', (text) => {
    expect(listSecrets(text)).toEqual([]);
  });
});

describe('scanText', () => {
  it('keeps the length of any text, so that spans apply to the original', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(scanText(`İß…${text}`).text).toHaveLength(text.length + 3);
      }),
    );
  });
});
