.scrubber {
  position: relative;
  width: 100%;
  height: 44px;
  margin: 0;
  background: none;
  appearance: none;
}

.scrubber::-webkit-slider-thumb {
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background: #fff;
  appearance: none;
}
