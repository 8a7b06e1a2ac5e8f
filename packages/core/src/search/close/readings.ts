/** An entry is `names:spelling,spelling`, with `/` between names that share them. */
function table(entries: string): Map<string, string[]> {
  const spellingsOf = new Map<string, string[]>();
  for (const entry of entries.trim().split(/\s+/)) {
    const [names, spellings] = entry.split(':') as [string, string];
    for (const name of names.split('/')) spellingsOf.set(name, spellings.split(','));
  }
  return spellingsOf;
}

/**
 * Model-labelled: names as their bearers write them where no system gives that. Korean surnames,
 * then Chinese ones in Cantonese, Hokkien, Korean and Vietnamese, then irregular Japanese names.
 */
export const CUSTOMARY_SPELLINGS = table(`
  이:lee,yi,rhee,rhie,li 리:lee,rhee,li 박:park,pak,bahk 최:choi,choy 정:chung,joung 조:cho,joe
  윤:yoon,youn 임/림:lim,im,yim,rim 오:oh 서:suh 신:shin 심:shim 권:kwon,kweon 안:ahn 류/유:ryu,yoo,you,lyu
  전:chun,jun 고:koh,goh 문:moon 손:sohn 배:bai 백:baik,paik,back 허:huh,hur,her 노:noh,roh,ro 곽:kwak
  주:chu 나/라:na,ra,rah 엄:um,uhm 천:chun 변:byun,pyun 염:yum 여:yeo,yu 선:sun 설:sul 육:yook 어:uh
  경:kyung 명:myung 형:hyung 병:byung 양:ryang 함:hahm 한:hahn 계:kay 국:kook 봉:bong 시:shi 식:shik

  王:wong,ong,heng,vuong 李:lee,lei,ly,yi 张/張:cheung,teo,teoh,chong,jang,truong 刘/劉:lau,low,liew,yoo,luu
  陈/陳:chan,tan,chin,tran 杨/楊:yeung,yeo,young,duong 黄/黃:wong,ng,ooi,hwang,hoang,huynh 赵/趙:chiu,cho,trieu
  吴/吳:ng,goh,woo,oh,ngo 周:chow,chau,chew,joo 徐:tsui,chui,seo 孙/孫:suen,soon,son 马/馬:mah,beh
  朱:choo,joo 胡:woo,wu,oh,ho 郭:kwok,kuo,quek,kwak,quach 何:ho,hoh 林:lam,lim,lum,im 高:ko,koh,cao
  罗/羅:law,lo,loh,la 郑/鄭:chang,tay,teh,jung,chung,trinh 梁:leung,leong,neo,yang,luong 谢/謝:tse,chia,cheah,ta
  宋:soong,tong 唐:tong 许/許:hui,koh,khoo,heo,hua 韩/韓:hon 冯/馮:fung,fong,phung 邓/鄧:tang,dang 曹:cho,tso
  彭:pang 曾:zeng,tsang,tseng 萧/蕭/肖:siu,siew 田:tin,jeon 潘:poon,phua,phan 袁:yuen 蔡:choi,choy,chua,chae
  蒋/蔣:cheung 余:yee,yue 杜:to,toh,do 叶/葉:yip,ip,yap 苏/蘇:so,soh,to 吕/呂:lui 卢/盧:lo,loh,noh
  沈:shum,sim,shim 钟/鍾:cheong 谭/譚:tam,tham 陆/陸:luk,loke 范:pham 金:kam,kim 石:shek,seok,thach 廖:liu,liew
  方:fong,bang 邱/丘:yau,khoo 江:kong,kang 洪:ang 麦/麥:mak 莫:mok 伍:ng 关/關:kwan 黎:lai,le 阮:yuen,nguyen
  武:mo,vu,vo 裴:bae,bui 朴:park,pak 崔:chui,choi 姜:keung,kang 尹:wan,yoon 权/權:kwon 申:shin 安:ahn 文:man,moon
  单/單:shan 区/區/欧/歐:au,ou 解:xie 仇:qiu 查:zha 乐/樂:yue,lok 欧阳/歐陽:auyeung 司徒:szeto,seto
  柳:ryu,yoo 全:jun,chun 丁:jung,ting 河:ha 成:sung,shing 具:koo 任:yam,lim,yim 严/嚴:yim,eom,um 梅:mui,mai

  長谷川:hasegawa 服部:hattori 五十嵐:igarashi 清水:shimizu 井上:inoue 木下:kinoshita 渡辺/渡邊/渡部:watanabe 小川:ogawa
  東:higashi,azuma 新井:arai 河野:kono,kawano 吉川:yoshikawa 工藤:kudo 千葉:chiba 大和:yamato 陽子/洋子:yoko
  恵:megumi,kei 誠:makoto 博/浩/弘/寛:hiroshi 隆/孝:takashi 清:kiyoshi 茂:shigeru 学:manabu 実:minoru
  修:osamu 進:susumu 豊:yutaka 明/昭:akira 翼:tsubasa 蓮:ren 葵/蒼/碧:aoi 桜:sakura 凛:rin 湊:minato 薫:kaoru
`);

/** Model-labelled: how the commoner kanji are read in Japanese names. */
export const JAPANESE_READINGS = table(`
  佐:sa 藤:to,do,fuji 鈴:suzu 木:ki,gi 高/髙:taka 橋:hashi,bashi 田:ta,da 中:naka 伊:i 山:yama 本/元:moto,hon
  村:mura 小:ko,o 林:hayashi,bayashi 加:ka 吉:yoshi 口:guchi,kuchi 松:matsu 井:i 斎/斉/齋/齊:sai 崎/﨑:saki,zaki
  森:mori 池:ike,chi 阿/安:a,an 部:be 石:ishi 下:shita,shimo 島/嶋:shima,jima 前:mae 後:go 岡:oka 近:kon
  坂/阪:saka 遠:en 青:ao 福:fuku 太:ta,o 西:nishi 三:mi,zo 浦:ura 原:hara,wara,bara 川/河:kawa,gawa 野:no
  竹/武:take 金:kane,kana 子:ko 和:wa,kazu 上:ue,kami,gami 柴:shiba 酒:saka 横:yoko 宮:miya 内:uchi 谷:tani,ya
  大:o,dai 丸:maru 今:ima 杉:sugi 増:masu 平:hira,hei 塚:tsuka,zuka 久:ku,hisa 保:bo,ho 岩:iwa 桜/櫻:sakura
  尾:o 菊:kiku 地:chi 菅:suga,kan 市:ichi 水:mizu 古:furu 北:kita 南:minami 浜/濱:hama 沢/澤:sawa,zawa 秋:aki
  永/長:naga 関:seki 黒:kuro 白:shira 星:hoshi 堀:hori 飯:ii 片:kata 荒:ara 辻:tsuji 江:e 戸:to,do
  熊:kuma 浅:asa 須:su 広/廣:hiro 瀬:se 早:haya 土:tsuchi 屋:ya 望:mochi 月:zuki,tsuki 栗:kuri 成:nari 奥:oku
  一:ichi,kazu 二:ji,ni 郎/朗:ro 健/賢:ken 翔:sho 介/輔:suke 美:mi 直:nao 真:ma 由/優/結/裕:yu 紀/希/樹/輝:ki
  香/花/佳:ka 奈/菜:na 愛:ai 幸:sachi,yuki 恵:kei,e 智:tomo 雄/夫/男:o 正/雅:masa 也/哉:ya 拓:taku 陽/春:haru
  衣:i 里/理/莉:ri 咲:saki 人/斗:to 彦:hiko 之:yuki 浩/弘/博:hiro 達:tatsu 哲:tetsu 純/順:jun 京:kyo
`);
