import { defineMessages } from '../defineMessages';

export const uploads = defineMessages(
  {
    uploaded: '%{size} · Uploaded',
    uploading: 'Uploading %{fileName}',
    uploadingImage: 'Uploading the picture',
    checking: 'Checking the file',
    waiting: 'Waiting to upload',
    waitingForConnection: "Uploads when you're back online",
    stopped: 'Stopped at %{percent}. Nothing is lost.',
    cancel: 'Cancel the upload of %{fileName}',
    remove: 'Remove %{fileName}',
    leaveMessage:
      "Files are still being added. If you leave now, you'll have to pick the rest again.",
    hoursLeft: 'about %{hours} h %{minutes} min left',
    photoLibrary: 'Photo Library',
    chooseFiles: 'Choose Files',
    signOutMessage: {
      one: "1 file hasn't finished uploading. Signing out cancels it.",
      other: "%{count} files haven't finished uploading. Signing out cancels them.",
    },
  },
  {
    uploaded: '%{size} · 업로드 완료',
    uploading: '%{fileName} 올리는 중',
    uploadingImage: '사진 올리는 중',
    checking: '파일 확인 중',
    waiting: '업로드 대기 중',
    waitingForConnection: '인터넷에 연결되면 올릴게요',
    stopped: '%{percent}에서 멈췄어요. 이어서 올릴 수 있어요.',
    cancel: '%{fileName} 업로드 취소',
    remove: '%{fileName} 삭제',
    leaveMessage: '파일을 추가하고 있어요. 지금 나가면 남은 파일은 다시 골라야 해요.',
    hoursLeft: '약 %{hours}시간 %{minutes}분 남음',
    photoLibrary: '사진 보관함',
    chooseFiles: '파일 선택',
    signOutMessage: '아직 올리는 중인 파일이 %{count}개 있어요. 로그아웃하면 업로드가 취소돼요.',
  },
);
