/**
 * Model-labelled. An entry is `name/other form:nickname,nickname`, folded. The forms of one entry
 * count as one name, also across languages, since a Francisco may be Frank to his neighbours. A name
 * whose spelling hides its sound has that sound for a nickname.
 */
export const NICKNAMES = `
  aaron:ron abigail:abby,abbie,gail abraham:abe,bram ada/adelaide/adeline:addie,della,heidi
  agnes:aggie,nessa alan/allen:al albert:al,bert,bertie alexander:alex,al,xander,sandy,lex,alec,sasha
  alexandra:alex,lexi,sandra,sandy,allie,sasha alexis:lexi,alex alfred:al,alf,alfie,fred alice/alison:ali,allie
  alvin:al amanda:mandy amelia:amy,millie,mia andrea:andi andrew:andy,drew angela/angelina:angie
  ann/anna/anne:annie,nan,nancy,nettie annabel:anna,belle anthony:tony antoinette/antonia:toni,nettie
  archibald:archie arnold:arnie arthur:art,artie ashley:ash augustus/augustine:gus,augie barbara:barb,barbie,babs
  barnabas/barnaby:barney bartholomew:bart beatrice:bea,trixie benedict:ben benjamin:ben,benny,benji
  bernadette/bernice:bernie bernard:bernie,barney bethany:beth beverly:bev bradley/bradford:brad
  brian/bryan:bri bridget:bridie,biddy calvin:cal cameron:cam candace:candy caroline/carolyn:carol,carrie,lynn
  cassandra:cassie,cass,sandy catherine/katherine/kathryn/katharine:kate,katie,kathy,kat,kay,kit,kitty,cassie
  cecilia:cece,celia,cissy charles:charlie,chuck,chas,chip charlotte:lottie,lotta,charlie chester:chet
  christian:chris christina/christine/kristin/kristen:chris,chrissy,christy,tina christopher:chris,kit,topher
  clarence:clare clifford/clifton:cliff clinton:clint constance:connie cornelius:neil,con curtis:curt
  cynthia:cindy daniel:dan,danny,dani danielle/daniela:dani david:dave,davy deborah/debra:deb,debbie
  delores:dee,lori dennis:denny desmond:des diana/diane:di dominic:dom,nick donald:don,donnie
  dorothy/dorothea:dot,dottie,dolly,dora douglas:doug dustin:dusty ebenezer:eben edgar:ed,eddie edith:edie
  edmund/edmond:ed,eddie,ned,ted edward:ed,eddie,ted,teddy,ned edwin:ed,eddie eleanor:ellie,nell,nora,ella elijah/elias:eli
  elizabeth:liz,lizzie,beth,betty,betsy,bess,bessie,eliza,libby,lisa,elsie,elsa,lib ellen:nell,nellie,ellie
  emily/emma:em,emmy,millie emmanuel:manny ernest:ernie esther:essie,hettie eugene:gene evelyn:evie,eve
  ezekiel:zeke florence:flo,flossie frances:fran,frannie,fanny,frankie francis/franklin:frank,frankie
  frederick:fred,freddie,fritz,rick gabriel:gabe,gabo,gabi gabriela/gabrielle:gabby,gaby,ella genevieve:gen,ginny
  geoffrey/jeffrey:jeff,geoff george:georgie georgia/georgina:georgie,gina gerald/gerard:gerry,jerry
  geraldine:gerry,geri gertrude:gertie,trudy gilbert:gil,bert gordon:gordy grace:gracie gregory:greg
  gwendolyn:gwen,wendy harold:hal,harry harriet:hattie helen/helena:nell,nellie,lena henrietta:hettie,etta
  henry:hank,harry,hal herbert:herb,bert howard:howie hubert:hugh,bert irene:rene isaac:ike,zac
  isabella/isabelle:bella,izzy,belle jacob:jake,jay jacqueline:jackie james:jim,jimmy,jamie
  jane/janet/janice:jan,janie jason:jay jedidiah:jed jennifer:jen,jenny jeremiah/jeremy/jerome:jerry
  jessica:jess,jessie joan/joanna/joanne:jo,joanie john:jack,johnny jonathan:jon,jonny,nathan
  joseph:joe,joey josephine:jo,josie joshua:josh judith:judy,jude julia/julie/juliet:jules kathleen:kathy,kate,katie
  kenneth:ken,kenny kimberly:kim laura/lauren:laurie,lori lawrence/laurence:larry,laurie leonard:leo,len,lenny
  leslie/lester:les lillian:lily,lil linda/belinda/melinda:lindy,mindy,lynn lorraine:lori louis/lewis:lou,louie
  louise/louisa:lou,lulu lucas:luke lucille/lucinda:lucy,cindy madeline/madeleine/madison:maddie
  magdalene/magdalena:magda,lena,malena malcolm:mal marcus:mark margaret:maggie,mags,meg,peg,peggy,marge,margie,madge,daisy,greta,rita,margo
  marjorie:marge,margie martha:marty,mattie martin:marty marvin:marv mary:molly,polly,mae,mamie
  matilda:tilly,mattie matthew:matt,matty maurice:mo,morrie maureen:mo maximilian/maxwell:max megan/meghan:meg
  melanie:mel melissa:mel,missy,lissa melvin:mel michael:mike,mikey,mick,mickey michelle:shelly,chelle
  mildred/millicent:millie mitchell:mitch montgomery:monty moses:mo natalie/natalia:nat,natasha,nati
  nathaniel/nathan:nate,nat nicholas/nicolas:nick,nicky,nico nicole:nikki,nicky norman:norm oliver:ollie
  olivia:liv,livvy oswald:ozzie pamela:pam patricia:pat,patty,patsy,trish,tricia patrick:pat,paddy,rick
  paul:paulie pauline:polly penelope:penny percival:percy peter:pete philip:phil,pip philippa:pippa
  priscilla:cilla,prissy prudence:prue rachel:rae randall/randolph:randy raymond:ray rebecca/rebekah:becky,becca,reba
  regina:gina reginald:reg,reggie richard:rich,richie,rick,ricky,dick robert:bob,bobby,rob,robbie,bert,robin
  roberta:bobbie roderick/rodney:rod roger:rodge ronald:ron,ronnie rose/rosemary/rosalind:rosie,roz
  rudolph:rudy russell:russ,rusty ruth:ruthie samantha:sam,sammy samuel:sam,sammy sandra:sandy
  sarah:sally,sadie sean/shawn/shaun sebastian:seb,sebas,bastian sidney:sid solomon:sol sophia:sophie,sofi
  stanley:stan stephanie:steph,stevie stephen/steven:steve,stevie stuart/stewart:stu susan/susanna/suzanne:sue,susie
  sylvester:sly tabitha:tabby tamara:tammy terence/terrance:terry theodore:ted,teddy,theo
  theresa:terry,tess,tessa,tracy thomas:tom,tommy timothy:tim,timmy tobias:toby valerie:val vernon:vern
  veronica:ronnie,vero victor:vic victoria:vicky,tori vincent:vince,vinny viola/violet:vi virginia:ginny,ginger
  vivian:viv wallace:wally walter:walt,wally wesley:wes wilhelmina:billie,mina,minnie,willa
  william:bill,billy,will,willie,liam winifred:winnie,freda zachary/zachariah:zach,zack

  abner:ab absalom:ab,abbie addison:addie adele/adela/adelia:addie,della,dell adolph:dolph agatha:aggie
  aileen/eileen:lena,allie alberta:bertie,allie alexandria:alex,sandra,allie alfreda:freda,freddie,alfie
  alicia/alyssa:allie,lisa almira/elmira:myra,ella,ellie alonzo/alphonse:lon,lonnie,al,fonzie aloysius:al,lou
  althea:thea ambrose:brose anastasia:ana,stacy angelica:angie,angel annette:annie,nettie arabella:bella,belle
  arlene:arly,lena armand:mandy aubrey:bree audrey:dee augusta:gussie,tina aurelia:rilla,lia aurora:rory
  barry/baruch:baz basil:baz bertha:bertie,birdie bertram/bertrand:bert,randy blanche:bea brenda:bren
  brittany:britt broderick:brody,rod,ricky caleb:cal camille/camilla:cammie,millie carl:charlie carlotta:lottie
  carmella:mel,millie carol/carole:carrie,caro casey:kc cedric:ced,rick celeste/celestine:celia,lessie,tina
  charity:chat,cherry charlene:char,charlie cheryl:cher,sherry clara/clarissa:clare,cissy,rissa claudia:claud
  clement/clementine:clem,tina cleopatra:cleo colleen:lena conrad:con,connie cora/corinne:cory cordelia:cordy,delia
  cornelia:nell,nelly,connie,corny courtney:court crystal:chris,crys cyrus/cyril:cy dalton:dal darlene:darry,lena
  darrell/darren:darry delbert:del,bert delia/delilah:dell,lila demetrius:demi denise:dee,neecy derek/derrick:rick,ricky
  dolores:lola,dolly,dee,lolly donna:dee dora/doris:dorrie dwight:ike earnest:ernie edna:edie edwina:winnie,eddie
  elaine:lainie,ellie elbert:bert eleanora/leonora/lenore:nora,nell,lena eliphalet:liff elisha:eli,lish
  eloise:lois,ellie elvira:elvie,vera elwood:woody emeline:emma,emmy,emily,millie ephraim:eph eric/erica:rick,ricky
  ernestine:ernie,tina,erna estelle/estella:stella,essie ethel:eth eudora:dora eugenia:genie,jenny
  eunice:nicie euphemia:effie eva/evangeline:eve,evie,vangie ezra:ez faith:fay felicia/felicity:flick,lisa,fel
  ferdinand:ferdie,fred fidelia:delia flora:flo,florrie frederica:freda,freddie,ricka gabriella:gabby,ella
  garfield/garrett/garrison:gary gladys:glad glenn/glenda:glen gloria:glory gretchen:greta,margaret
  griselda:zelda gustav/gustave:gus hannah:anna,nan,nannie harrison:harry hazel:haze heather:hettie
  hepsibah:hepsy herman:harm hester:hettie,esther hezekiah:hez,kiah hilary:hil hilda/hildegard:hildy
  hiram:hy hope:hopie horace/horatio:horry hortense:tensy hugh/hugo:hughie ignatius:iggy,nate imogene:gene,immy
  irving/irwin:irv isadore/isidore:izzy isaiah:zay,ike israel:izzy,ziggy jasper/casper:jap,cass jean/jeanne:jeanie,jennie
  jeanette:jean,janet,nettie jefferson:jeff jemima:mima jerusha:rusha jesse:jess jillian/gillian:jill
  jocelyn:joss,lyn johanna:jo,hannah,joan josiah:joe,si joyce:joy juanita:nita julian/julius:jules,jule
  june:junie justin/justine:justy,tina karen:kari katrina:kat,trina,kate kelly:kel kendall/kendrick:ken,kenny
  kevin:kev keziah:kizzy lafayette:fate,laffie lamont:monty laverne:verna lavinia:vina,vinnie,viney
  lemuel:lem leona/leonie:lee,ona leopold:leo leroy:lee,roy letitia:letty,tish,tisha levi:lee
  lincoln:linc lois:lo loretta:lori,etta,retta lorna:lori lucia/lucy:lu,lulu lucretia:cretia,lucy
  luella:lula,ella,lu luther:lute lydia:liddy,lyddie lyndon:lindy mabel/mehitabel:mae,belle,hitty
  mackenzie:mac,kenzie marcia/marcella:marcy,marsha margarita/marguerite:maggie,rita,daisy,margie,peggy
  marian/marion/marianne:mary,mae marietta:mary,etta marilyn:lyn,mary marlene:marly,lena marshall:marsh
  maud/maude:maudie,tilly maxine:max,maxie melody:mel melvina:vina meredith:merry mervin:merv milton:milt
  minerva:minnie miranda:mandy,randy,mira miriam:mimi,mitzi mortimer:mort muriel:mur myrtle:myrt,mert
  nancy:nan,nannie naomi:omi nehemiah:nemo nelson:nels newton:newt norbert:bert,norby obadiah:obie
  octavia:tavia,tave olive:ollie,livia ophelia:phelia orlando:lando orville:orv oscar:ozzie,ossie
  parthenia:thenie patience:pat,patty paula/paulina:polly,lina pearl:pearlie peregrine:perry
  permelia:melia,millie philomena:mena,philly phineas:finn phoebe:pheeb phyllis:phyl,philly quentin/quincy:quin
  ralph/raphael:rafe,raph ramona:mona reuben:rube,ruby reynold:rey rhoda:rodie roland:rollie,lanny
  rosalie/rosalyn/rosanna/roseanne:rose,rosie,roz rosetta:rose,etta roxanne/roxana:roxie,rox,ann
  rufus:rufe sabrina:brina salvatore:sal savannah:vanna,anna scott:scotty selina/selena:lena serena:rena
  seymour:sy sharon:shari,sherry sheldon:shelly sheridan:sherry shirley:shirl,lee sigmund/siegfried:sig,ziggy
  silas:si simeon/simon:si,sim spencer:spence stacy:stace sullivan:sully sybil:sib sylvia:syl,sylvie
  temperance:tempy teresa:terry,tess,tessie thaddeus:thad,tad thelma:thel theodora/theodosia:dora,theo,teddy
  theophilus:theo thomasina:tammy,tommie tiffany:tiff trevor:trev tyler/tyrone:ty ulysses:uly uriah:riah
  ursula:sula valentine:val vanessa:nessa,van,vanna wanda:wandy washington:wash wendell:del wilbur/wilbert:will,bert
  wilfred:will,fred,wilf willard/willis/wilson:will,willie,bill wilma:willie,billie winfield/winston:win,winnie
  woodrow:woody,drew yvonne:vonnie zebulon/zebedee:zeb zedekiah:zed zechariah:zach,zeke

  adolfo:fito adriana:adri agustin:agus,tin alberto:beto,berto alejandra:ale,jandra alejandro/alexander:ale,alex,jandro,jano
  alfonso:poncho,fonso alfredo:fredo,fredy alicia:licha ana:anita andres/andrew:andy,andresito angel:gelo
  angeles:geli antonia:tona,toni antonio/anthony:tono,toni,tony anselmo:chemo araceli:cheli armando:mando
  arturo:turo asuncion:chon,asun aurelio:yeyo beatriz:bea,beti,ticha begona:bego benito:beni bernardo:berna
  candelaria:cande carlos/charles:carlitos,charly carmen:carmencita,menchu,carmela carolina:caro catalina:cata,cati
  cecilia:ceci,chila concepcion:concha,conchita,conchi,conny consuelo:chelo cristina:cris,tina cristobal:cris,tobal
  diego:dieguito dolores:lola,lolita,loli domingo:mingo eduardo/edward:lalo,edu,guayo elena:nena,lena
  emilio/emiliano:milo,emi encarnacion:encarna enrique/henry:quique,kike ernesto:neto esperanza:espe,pera,lancha
  esteban/stephen:teban,steve eugenia:maru,geni eugenio:geno federico:fede,kiko,lico felipe/philip:pipe
  fernanda:fer,nanda fernando:fer,nando francisca:paca,paquita,pancha,fran
  francisco/francis:paco,pancho,fran,curro,kiko,cisco,chico,frank gerardo:gera,lalo gilberto:beto,gil
  gloria:yoya gonzalo:chalo,gonza graciela:chela gregorio:goyo guadalupe:lupe,lupita,pita
  guillermo/william:memo,guille,willy gustavo:tavo,gus hector:teto hortensia:tencha humberto:beto
  ignacio:nacho,inaki inmaculada:inma isabel:chabela,chavela,isa,bel isidro:chilo jaime/james:jimmy javier/xavier:javi,xavi
  jesus:chuy,chucho,chus joaquin:quino,ximo jorge/george:coque,koke jose/joseph:pepe,pepito,chepe,cheo,joselito
  josefa/josefina:pepa,pepita,fina,chepa juan/john:juanito,juancho juana:juanita laura:lali leonardo:leo
  leticia:leti lorenzo:lencho lourdes:lulu lucia:luci,chia luis:lucho,luisito,wicho,guicho luisa:luchi luz:lucha,lucita
  manuel:manolo,manu,manny,lolo,meme manuela:manoli,nela marcelo:chelo margarita:marga,mago,rita
  maria/mary:mari,maruja,marita,maruca mauricio:mau,wicho mercedes:meche,merche miguel/michael:miguelito,migue,mike
  milagros:mila moises:moi monica:moni montserrat:montse,monse nicolas:nico,colas octavio:tavo pablo/paul:pablito
  patricia:pati,paty patricio:pato pedro/peter:perico,pedrito pilar:pili purificacion:puri rafael:rafa,falo
  ramon:moncho,mon raul:rulo refugio:cuca,cuco remedios:reme ricardo/richard:richi,ricky,rico
  roberto/robert:beto,tito rocio:chio rodolfo:fito,rudy rodrigo:rodri,rigo rosa:rosita rosario:charo,chayo
  salvador:chava,salva santiago:santi,chago,yago sergio:checo silvia:chivis socorro:coco,coyo soledad:sole,chole
  susana:susi teresa:tere,teresita tomas:tomasito,tom trinidad:trini valentina/valeria:vale vicente:chente
  ximena/jimena:xime yolanda:yoli josemaria:chema josemanuel:chema juanmanuel:juanma juancarlos:juanca
  juanjose:juanjo mariaisabel:maribel mariateresa:maite mariajose:majo marialuisa:marisa mariasoledad:marisol

  aleksandr/alexander:sasha,shura anastasia:nastya,stacy dmitry/dmitriy:dima ekaterina:katya evgeny/evgeniy:zhenya
  ivan:vanya maria:masha mikhail:misha nikolai:kolya olga:olya tatiana:tanya vladimir:vova,volodya
  konstantinos/constantine:kostas,dino,gus georgios/george:giorgos ioannis/john:giannis,yannis
  dimitrios:dimitris,mitsos nikolaos:nikos giuseppe:beppe,peppe giovanni:gianni johannes:hans
  katarzyna:kasia malgorzata:gosia joanna:asia barbara:basia zofia:zosia stanislaw:stan,staszek tadeusz:ted,tadek
  elena/yelena:lena natalia:natasha sergei:seryozha yuri:yura pavel:pasha svetlana:sveta lyudmila:lyuda,mila
  francisco:xico jose:ze,zeca sebastiao:tiao conceicao:sao,ceicao aparecida:cida corazon:cora teresita:tess,tessie

  joao/giovanni/johann/johannes/yohannes/janos:john,johnny giuseppe/josef/jozef/yusuf/youssef:joseph,joe
  pierre/pietro/piotr/petros/boutros:peter,pete paolo/pawel/paulo/pavlos:paul jacques/giacomo/tiago:james,jack
  wilhelm/willem/guillaume:william,bill heinrich/hendrik/henri/enrico:henry luigi/ludwig:louis,lou
  krzysztof/cristobal/cristoforo:christopher,chris mateo/matteo/mateusz:matthew,matt marcos/marco/marek:mark
  michele/michel/michal/mikhail:michael,mike andrzej/andrei/andreas:andrew,andy carlo/karl/karol:charles
  etienne/istvan/stefano:stephen,steve jerzy/giorgio/jurgen:george francesco/francois/franz:frank,francis
  isabel/elzbieta/elisabetta:elizabeth catalina/caterina/katarzyna/ekaterina:catherine,kathy,kate elena/eleni:helen

  siobhan:shivon,shavonne sinead:shinade niamh:neev,neve saoirse:seersha,sersha aoife:eefa caoimhe:keeva,kweeva
  aisling:ashling grainne:grawnya roisin:rosheen orlaith:orla clodagh:cloda sadhbh:sive meadhbh/medb:maeve
  mairead:maraid aine:awnya eoin/eoghan:owen tadhg:tige,taig oisin:osheen padraig:porrig,patrick,paddy
  cian:keean cillian:killian diarmuid:dermot daithi:dahee ruairi/ruaridh:rory eilidh:aylee mhairi:varee
  sian:shan,sharn rhys:reece ieuan:yayan dafydd:david,dai eunice:yunis hugh/huw:hew,hue yves:eev jacques:zhak
  wojciech:voytek jacek:yatsek maciej:machay grzegorz:gjegosh,greg xochitl:sochil,sochee
`;
