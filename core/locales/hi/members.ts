import type * as english from '../en';

export const members: typeof english.members = {
  inviteMail: {
    subject: 'Plinthbook पर {{company}} से जुड़ें',
    text: 'आपका Plinthbook आमंत्रण कोड है:\n\n{{code}}\n\nऐप या {{url}} खोलें, {{email}} से साइन इन करें या खाता बनाएँ, और यह कोड लिखें। यह 7 दिन तक, एक ही बार चलेगा।\n\nभूमिका: {{role}}\nकंपनी: {{company}}',
  },
  problems: {
    contractorNeedsFirm: 'वह फ़र्म चुनें जिसके लिए यह ठेकेदार काम करता है।',
    lastAdmin: 'कंपनी में एक एडमिन ज़रूरी है। पहले किसी और सदस्य को एडमिन बनाएँ।',
    alreadyMember: 'यह पता पहले से सदस्य है।',
    unknownInvite:
      '{{email}} के किसी आमंत्रण का यह कोड नहीं है। दोनों जाँच लें, या नया आमंत्रण माँगें।',
    inviteExpired: 'इस आमंत्रण का समय निकल गया। नया आमंत्रण माँगें।',
  },
};
