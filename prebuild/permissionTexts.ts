const en = {
  NSCalendarsUsageDescription: 'Madang adds the bookings you choose to your calendar.',
  // "Save Image" in the system share sheet requires it.
  NSPhotoLibraryAddUsageDescription: 'Madang saves the images you choose to your photos.',
  NSPhotoLibraryUsageDescription:
    'Madang uses the photos and videos you choose for your page, products and messages.',
};

const ko: typeof en = {
  NSCalendarsUsageDescription: '선택한 예약을 캘린더에 추가하려면 접근 권한이 필요해요.',
  NSPhotoLibraryAddUsageDescription: '선택한 이미지를 사진 보관함에 저장하려면 권한이 필요해요.',
  NSPhotoLibraryUsageDescription: '선택한 사진과 동영상을 페이지, 상품, 메시지에 사용해요.',
};

/** The text of iOS's permission prompts, by language and `Info.plist` key. */
export const permissionTexts = { en, ko };
