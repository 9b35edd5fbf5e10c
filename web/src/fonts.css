@font-face {
  font-family: Inter-Regular;
  src: url('../../app/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../app/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../app/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('../../app/assets/fonts/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: IBMPlexMono-Bold;
  src: url('../../app/assets/fonts/IBMPlexMono-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
