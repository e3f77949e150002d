// This file is JavaScript because a worker thread does not inherit tsx's loader on Node 20.
require('tsx/cjs');

const { recognizeBoard } = require('../recognition/recognizeBoard');

module.exports = ({ imageBytes, language }) => recognizeBoard(imageBytes, language);
