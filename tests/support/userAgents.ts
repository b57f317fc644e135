const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)';
const ANDROID_WEBVIEW =
  'Mozilla/5.0 (Linux; Android 14; SM-S918N Build/UP1A.231005.007; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/126.0.6478.134 Mobile Safari/537.36';

export const USER_AGENTS = {
  safari: `${IPHONE} Version/17.5 Mobile/15E148 Safari/604.1`,
  kakaoTalkIos: `${IPHONE} Mobile/15E148 KAKAOTALK 10.8.3`,
  kakaoTalkAndroid: `${ANDROID_WEBVIEW} KAKAOTALK/10.8.5 (INAPP)`,
  instagram: `${IPHONE} Mobile/15E148 Instagram 339.0.3.12.91 (iPhone15,2; iOS 17_5; ko_KR; ko; scale=3.00; 1179x2556; 619461904)`,
  threads: `${IPHONE} Mobile/15E148 Barcelona 339.0.0.20.109 (iPhone15,2; iOS 17_5; ko_KR; ko; scale=3.00; 1179x2556; 619461904)`,
  naver: `${IPHONE} Mobile/15E148 Safari/605.1 NAVER(inapp; search; 2000; 12.6.4; 15PRO)`,
  tikTok: `${ANDROID_WEBVIEW} trill_350503 JsSdk/1.0 NetType/WIFI Channel/googleplay AppName/trill app_version/35.5.3 BytedanceWebview/d8a21c6`,
  facebook: `${ANDROID_WEBVIEW} [FB_IAB/FB4A;FBAV/471.0.0.35.80;]`,
  x: `${IPHONE} Mobile/15E148 Twitter for iPhone/10.48`,
  google: `${IPHONE} GSA/324.0.648915268 Mobile/15E148 Safari/604.1`,
};

export const CRAWLER_USER_AGENTS = {
  kakaoTalk:
    'facebookexternalhit/1.1; kakaotalk-scrap/1.0; +https://devtalk.kakao.com/t/scrap/33984',
  instagram: 'facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)',
  naver: 'Mozilla/5.0 (compatible; Yeti/1.1; +https://naver.me/spd)',
  x: 'Twitterbot/1.0',
  google: `${ANDROID_WEBVIEW} (compatible; Googlebot/2.1; +http://www.google.com/bot.html)`,
};
